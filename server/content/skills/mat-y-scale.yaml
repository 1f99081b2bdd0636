name: Y-scale
japaneseName: Y字バランス
japaneseReading: わいじばらんす
taskGroup: one-leg-balances
position: 4
stage: secondary
preparatorySkillIds: [mat-one-leg-balance]
explanation: >-
  This balance needs bendy legs as well as a steady foot. Lift one knee out to the side and take
  hold of that heel from the inside, using the hand on the same side. Get steady first. Then press
  your heel up into your hand until your knee is straight. Stretch your free arm up the other way
  to finish the letter Y. Foot and hand pull gently against each other, which makes the shape
  firm. Bend your knee again before you let go.
keyPoints:
  - text: Bend your knee and hold that heel with the hand on the same side.
    keyframe: heel grasp
  - text: Unfold your leg up and out to the side.
    keyframe: balance
  - text: Stand tall with your free arm making the other branch of the Y.
    keyframe: hold
  - text: Fold your knee back in before you release your foot.
    keyframe: knee bends
feelCues: ['Hold, steady, unfold', Heel presses my hand, 'Two branches, one trunk']
commonMistakes:
  - symptom: Your back hunches and your standing knee bends.
    correction: Hold the foot lower, where you can still grow tall through your head.
    remedialSkillId: mat-one-leg-balance
  - symptom: Your leg swings round in front and pulls you over.
    correction: Point your knee out sideways before you begin to straighten it.
    remedialSkillId: mat-one-leg-balance
safetyNote: Do this only when your legs are warm. Never yank your foot higher or let a friend lift it.
requiresInstructor: false
quiz:
  - prompt: Which hand holds your right heel?
    options: [Your left hand, Your right hand, Both hands together]
    correctIndex: 1
    reason: Using the same side leaves your chest open to the front.
  - prompt: How is your knee when you take hold?
    options: [Locked straight, Turned in, Bent outwards]
    correctIndex: 2
    reason: A bent knee brings your heel near enough to reach.
  - prompt: Where does your free arm finish?
    options: [Up on a slant, Down by your side, Behind your back]
    correctIndex: 0
    reason: It matches the lifted leg and balances it.
  - prompt: The stretch starts to hurt. What do you do?
    options: [Bounce the leg, Pull a little harder, Lower the leg]
    correctIndex: 2
    reason: Legs get bendier over many weeks, never by force.
  - prompt: How do you finish the Y?
    options: ['Bend the knee, then let go', Let go at the top, Hop onto the other foot]
    correctIndex: 0
    reason: A folded leg is easy to lower gently.
