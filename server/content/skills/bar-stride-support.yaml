name: Stride support
japaneseName: 前後開脚の支持
japaneseReading: ぜんごかいきゃくのしじ
taskGroup: support-drills
position: 5
stage: elementary-3-4
preparatorySkillIds: [bar-front-support]
explanation: >-
  Start in front support and lean your shoulders over one straight arm. The other side of your
  body now feels light. Swing that leg out sideways, lift your hand to let it pass over the bar,
  and take hold again outside your leg. You finish with one leg in front and one behind, like a
  giant step frozen in the air. Stretch both legs and keep pushing down, so that your arms carry
  most of your weight.
keyPoints:
  - text: Lean towards one straight arm as the other leg lifts.
    keyframe: lean
  - text: Raise your free hand and pass the leg over the bar.
    keyframe: leg over
  - text: Grip again and balance with your legs in a wide step.
    keyframe: stride support
feelCues: [A giant frozen step, 'Lean, leg, hand']
safetyNote: You balance on one hand for a moment, so use a low bar and let your coach steady that arm. Leave room for your leg, and lower your thigh onto the bar gently.
requiresInstructor: true
quiz:
  - prompt: Your right leg is going over. Which way do you lean?
    options: [Over to the right, Backwards, To the left]
    correctIndex: 2
    reason: Leaning away from the leg makes it easy to lift.
  - prompt: Where does your hand go back on the bar?
    options: [Between your legs, Outside your front leg, On your other hand]
    correctIndex: 1
    reason: With a hand on each side of you, it is easier to balance.
  - prompt: What holds most of your weight at the end?
    options: [Your arms, Your back knee, Your tummy]
    correctIndex: 0
    reason: Pushing down stops the bar from digging into your leg.
