name: Side-to-side bunny hop
japaneseName: 支持での川跳び
japaneseReading: しじでのかわとび
taskGroup: support-and-inversion-drills
position: 9
stage: elementary-1-2
preparatorySkillIds: [mat-frog-foot-clap]
explanation: >-
  Pretend a narrow mat is a river, and your feet must not get wet. Crouch on one bank and put both
  hands in the middle, as if on a stepping stone. Spring off both feet, tuck your knees and carry
  your bottom over your hands to the other bank. Then hop back. Your hands never move. When your
  shoulders stay above them, your arms hold you like posts and your legs feel light. This is the
  first step towards a cartwheel.
keyPoints:
  - text: Crouch beside the mat with both hands in its middle.
    keyframe: hands flat
  - text: Spring from two feet and lean onto your arms.
    keyframe: spring R
  - text: Cross with your hips high and your knees tucked.
    keyframe: hips high R
  - text: Land both feet softly on the far side.
    keyframe: land R
feelCues: [Keep my feet dry, Bottom draws a rainbow, Arms like posts]
commonMistakes:
  - symptom: Your toes clip the mat on the way across.
    correction: Move your shoulders over your hands and jump up before you think about across.
    remedialSkillId: mat-frog-foot-clap
safetyNote: >-
  Check that the mat cannot slide and that both banks are clear of people and bags. Begin with low
  hops, so that you do not tip over your hands.
requiresInstructor: false
quiz:
  - prompt: Where do your hands go?
    options: [In the middle, On the near bank, One each side]
    correctIndex: 0
    reason: From the middle you can reach both banks equally well.
  - prompt: What keeps your feet out of the river?
    options: [Bent elbows, Low hips, High hips and a tuck]
    correctIndex: 2
    reason: Lifting your bottom and folding your legs makes lots of room.
  - prompt: What do your hands do as you cross?
    options: [Slide across, Stay put, Lift off early]
    correctIndex: 1
    reason: Still hands give you a steady post to swing round.
