name: Wheelbarrow walk
japaneseName: 手押し車
japaneseReading: ておしぐるま
taskGroup: support-and-inversion-drills
position: 4
stage: elementary-3-4
preparatorySkillIds: [mat-bear-walk]
explanation: >-
  You are the wheelbarrow and your arms are the wheel. Start on your hands while a partner stands
  between your feet and lifts your legs, holding them just below the knees. Make your body as firm
  as a plank. Then walk your hands forward in small steps. You choose the speed, and your partner
  only follows. A firm middle is light to carry, but a saggy one feels heavy for you both. The same
  tight shape will hold you up in a handstand.
keyPoints:
  - text: Make a firm plank while your partner holds near your knees.
    keyframe: step 0
  - text: Keep one arm straight as the other hand lifts.
    keyframe: lift 1
  - text: Take small steps, looking just ahead of your fingers.
    keyframe: step 3
  - text: Set the pace yourself and let your partner follow.
    keyframe: step 5
feelCues: [Firm as a plank, 'Pat, pat, pat', I am the driver]
commonMistakes:
  - symptom: Your tummy hangs down and your hips swing.
    correction: Lift your belly button and ask your partner to hold higher up your legs.
    remedialSkillId: mat-bear-walk
safetyNote: >-
  Pair up with someone your size while a coach watches. Partners never push, and they lower your
  feet gently when you say stop.
requiresInstructor: true
quiz:
  - prompt: Who chooses the speed?
    options: [The one holding the legs, The wheelbarrow, The next pair]
    correctIndex: 1
    reason: Being pushed too fast could tip you onto your face.
  - prompt: What is your body like?
    options: [A hammock, A wriggly worm, A plank]
    correctIndex: 2
    reason: A firm middle protects your back and is easier to carry.
  - prompt: You say stop. What does your partner do?
    options: [Lowers your feet gently, Lets go at once, Lifts you higher]
    correctIndex: 0
    reason: Dropped legs would bang your knees and toes.
